p,
h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 0 0 6px;
  /* Each block takes its direction from its own text. */
  unicode-bidi: plaintext;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
}

:is(h1, h2, h3, h4, h5, h6):not(:first-child) {
  margin-top: 16px;
}

h1 {
  font-size: 1.5rem;
}

h2 {
  font-size: 1.25rem;
}

h3 {
  font-size: 1.125rem;
}

a {
  color: var(--primary);
}

ul,
ol {
  margin: 0 0 6px;
  /* Each level indents less than the last, so that no depth pushes its words off the page. */
  padding-inline-start: min(32px, 10%);
}

li::marker {
  color: var(--onSurfaceVariant);
}

blockquote {
  margin: 8px 0;
  padding-inline-start: min(12px, 4%);
  border-inline-start: 3px solid var(--primary);
  color: var(--onSurfaceVariant);
}

code {
  border-radius: 4px;
  background: var(--surfaceVariant);
  font:
    0.875rem / 1.5 ui-monospace,
    Menlo,
    monospace;
}

pre {
  margin: 8px 0;
  padding: 12px;
  border-radius: 8px;
  background: var(--surfaceVariant);
  tab-size: 4;
}

hr {
  margin: 16px 0;
  border: 0;
  border-top: 1px solid var(--outlineVariant);
}

[data-type='taskList'] {
  padding: 0;
  list-style: none;
}

[data-type='taskList'] [data-type='taskList'] {
  margin-inline-start: min(0px, 10% - 32px);
}

[data-type='taskList'] > li {
  display: flex;
}

/* A 48 by 48 target around the box, which overlaps its neighbours' margins. */
[data-type='taskList'] > li > label {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 48px;
  height: 48px;
  margin: -4px -2px;
  margin-inline-start: -14px;
  user-select: none;
}

[data-type='taskList'] > li > div {
  flex: 1;
  min-width: 0;
  padding-top: calc(20px - 0.75rem);
}

[data-type='taskList'] input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}

/* The system's empty box is filled grey in the dark theme. */
[data-type='taskList'] input:not(:checked) {
  border: 2px solid var(--outline);
  border-radius: 3px;
  appearance: none;
}

[data-checked='true'] > div > p {
  color: var(--onSurfaceVariant);
  text-decoration: line-through;
}
