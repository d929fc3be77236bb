@import './SessionScreen.css';

.watch {
  --mark: #ff9666;
  --on-mark: #2b1206;
  --text: #eceff4;
  --muted-text: #aab6c7;
  --surface: #222c3a;
  --error: #f4a0a9;
  display: inline-flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  color: var(--text);
  font-family: Inter-Medium, sans-serif;
  font-variant-numeric: tabular-nums;
  user-select: none;
}

:where(.watch) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: none;
}

.watch button:focus-visible {
  outline: 2px solid #88c0d0;
  outline-offset: 2px;
}

.watch-case {
  position: relative;
  padding: 10px;
  border-radius: 64px;
  background: #2b303b;
  box-shadow:
    inset 0 0 0 1px #ffffff1f,
    0 16px 32px #0005;
}

/* The crown. */
.watch-case::after {
  content: '';
  position: absolute;
  top: 72px;
  right: -7px;
  width: 7px;
  height: 40px;
  border-radius: 0 4px 4px 0;
  background: repeating-linear-gradient(#464e5e 0 2px, #2b303b 2px 4px);
}

.watch-screen {
  box-sizing: border-box;
  width: 216px;
  height: 264px;
  padding: 12px 12px 20px;
  border-radius: 54px;
  background: #000;
}

.watch-pulse,
.watch-wake {
  position: absolute;
  inset: 0;
  border-radius: inherit;
}

.watch-pulse {
  --pulse-color: var(--mark);
  pointer-events: none;
  animation: watch-pulse 500ms ease-out;
}

.watch-pulse:is([data-haptic='limitReached'], [data-haptic='storageError']) {
  --pulse-color: var(--error);
  animation-duration: 200ms;
  animation-iteration-count: 3;
}

@keyframes watch-pulse {
  from {
    box-shadow: 0 0 0 2px var(--pulse-color);
  }
  to {
    box-shadow: 0 0 0 var(--pulse-spread, 18px) transparent;
  }
}

@media (prefers-reduced-motion: reduce) {
  .watch-pulse {
    --pulse-spread: 2px;
  }
}

.watch-idle {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  padding-top: 38px;
}

.watch-start,
.watch-mark {
  background: var(--mark);
  color: var(--on-mark);
  font:
    26px Inter-Bold,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.watch-start {
  width: 132px;
  height: 132px;
  border-radius: 50%;
}

:is(.watch-start, .watch-mark, .watch-tag, .watch-wrist):active {
  filter: brightness(1.2);
  transform: scale(0.97);
}

.watch-status {
  color: var(--muted-text);
  font-size: 12px;
}

.watch-pending {
  color: #f2ce6b;
}

.watch-error {
  min-height: 36px;
  color: var(--error);
}

.watch-wrist {
  height: 36px;
  padding: 0 16px;
  border-radius: 18px;
  background: var(--surface);
  font-size: 13px;
}

/* Always-on: outlines replace fills, so that few pixels are lit. */
.watch-screen[data-dimmed='true'] {
  color: var(--muted-text);

  :is(.watch-start, .watch-mark, .watch-tag) {
    background: none;
    box-shadow: inset 0 0 0 1.5px
      color-mix(in srgb, var(--tag-color, var(--mark)) 45%, #000);
    color: var(--muted-text);
  }

  .watch-hint {
    visibility: hidden;
  }
}
