.watch-session {
  display: flex;
  flex-direction: column;
  gap: 6px;
  height: 100%;
}

.watch-header {
  position: relative;
  display: flex;
  align-items: center;
  padding-right: 10px;

  .watch-status {
    position: relative;
    text-align: right;
  }

  .watch-error {
    max-width: 64px;
  }
}

.watch-hold {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  justify-content: center;
  height: 48px;
  padding: 0 6px 0 14px;
  text-align: left;
}

.watch-time {
  position: relative;
  font-family: Inter-Bold, sans-serif;
  font-size: 24px;
  line-height: 28px;
}

.watch-hint {
  position: relative;
  color: var(--muted-text);
  font-size: 11px;
}

.watch-hold-progress {
  position: absolute;
  inset: 0;
  border-radius: 30px 30px 14px 14px;
  background: linear-gradient(#6b3218 0 0) left no-repeat var(--surface);
  animation: watch-hold linear forwards;
}

@keyframes watch-hold {
  from {
    background-size: 0 100%;
  }
  to {
    background-size: 100% 100%;
  }
}

.watch-mark {
  flex: 1;
  border-radius: 24px;

  small {
    display: block;
    padding: 2px 12px 0;
    color: var(--muted-text);
    font:
      11px/14px Inter-Medium,
      sans-serif;
  }
}

.watch-mark:last-child {
  border-radius: 24px 24px 36px 36px;
}

.watch-tags {
  display: flex;
  flex-wrap: wrap;
  gap: 5px 4px;
}

.watch-tag {
  flex: 1 1 30%;
  min-width: 0;
  height: 42px;
  padding: 0 2px 2px;
  border-radius: 14px;
  background: color-mix(in srgb, var(--tag-color) 30%, #000);
  box-shadow: inset 0 -3px var(--tag-color);
  font:
    12px/15px Inter-SemiBold,
    sans-serif;

  span {
    display: -webkit-box;
    overflow: hidden;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
}

.watch-tags[data-count='4'] .watch-tag {
  flex-basis: 45%;
}

.watch-session[data-limit-reached='true'] {
  .watch-mark {
    background: var(--surface);
    color: var(--error);
    font-size: 18px;
  }

  .watch-tag {
    filter: grayscale(1);
  }
}
