import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { useIsNew } from './useIsNew';

/** For a button that appears where another was just pressed. It sits out the rest of a double tap. */
export function GuardedButton(props: ComponentProps<typeof Button>): ReactNode {
  const isNew = useIsNew(props.label);
  return <Button {...props} disabled={isNew || props.disabled} />;
}
