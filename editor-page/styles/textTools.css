/* Blue, so that it differs from a search's marks in the same note. */
mark.spoken {
  background: var(--primary);
  color: var(--onPrimary);
}
