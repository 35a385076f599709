@import '@fontsource-variable/inter/wght.css';
@import './blocks.css';
@import './media.css';
@import './textTools.css';

html,
body,
#scroller {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: var(--scheme);
  background: var(--surface);
  color: var(--onSurface);
  font:
    var(--textSize, 16px) / 1.5 'Inter Variable',
    system-ui,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}

#scroller {
  overflow: hidden auto;
  overscroll-behavior: contain;
}

.ProseMirror {
  box-sizing: border-box;
  min-height: 100%;
  padding: 4px 16px 0;
  /* A border, because tentap overwrites the bottom padding on Android. */
  border-bottom: 48px solid transparent;
  outline: none;
  caret-color: var(--primary);
}

[data-blank='true'] > p::before {
  content: var(--placeholder);
  float: left;
  height: 0;
  color: var(--onSurfaceVariant);
  pointer-events: none;
}

.ProseMirror .ProseMirror-gapcursor::after {
  border-top: 2px solid var(--primary);
}

mark {
  border-radius: 2px;
  background: var(--match);
  color: var(--onSurface);
}

mark.current {
  background: var(--currentMatch);
}
