import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { Button } from './Button';

const DOUBLE_TAP_MS = 400;

/** For a button that appears where another was just pressed. It sits out the rest of a double tap. */
export function FollowUpButton(props: ComponentProps<typeof Button>): ReactNode {
  const [isNew, setNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} disabled={isNew || props.disabled} />;
}
