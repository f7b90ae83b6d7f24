:focus-visible {
  outline: 2px solid var(--text) !important;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--canvas);
}

[tabindex='-1']:focus-visible,
[role='none']:focus-visible {
  outline: none !important;
  box-shadow: none;
}

input:focus-within,
textarea:focus-within {
  outline: 2px solid var(--accent) !important;
  outline-offset: -1px;
  box-shadow: none;
}

body {
  background: var(--canvas);
  -webkit-tap-highlight-color: transparent;
}

[role='button'],
[role='radio'],
[role='checkbox'],
[role='switch'],
[role='tab'] {
  -webkit-user-select: none;
  user-select: none;
}

svg {
  flex-shrink: 0;
}

select {
  appearance: none;
  cursor: pointer;
  font-size: 16px;
}

option {
  color: var(--text);
  background: var(--canvas);
}

input::-webkit-calendar-picker-indicator {
  display: none;
}

input[type='date']::-webkit-date-and-time-value {
  text-align: left;
}

@media (prefers-reduced-motion: no-preference) {
  [data-rise-in] {
    animation: rise-in var(--motion) cubic-bezier(0.2, 0, 0, 1);
  }
}

@keyframes rise-in {
  from {
    transform: translateY(24px);
  }
}
