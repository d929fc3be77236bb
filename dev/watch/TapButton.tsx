import type { ComponentProps, ReactElement } from 'react';

interface TapButtonProps extends ComponentProps<'button'> {
  onTap: () => void;
}

/** Fires at pointer-down, as the watches do, or when a keyboard or screen reader activates it. */
export default function TapButton({
  onTap,
  ...buttonProps
}: TapButtonProps): ReactElement {
  return (
    <button
      {...buttonProps}
      type="button"
      onPointerDown={event => event.button === 0 && onTap()}
      // A click without a pointer has a detail of 0.
      onClick={event => event.detail === 0 && onTap()}
    />
  );
}
