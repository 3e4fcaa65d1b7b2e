import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { use, useRef } from 'react';
import { View } from 'react-native';
import { DragScopeContext, useDrag } from './drag-state';

/** Its children are also what is lifted and follows the pointer. */
export function Draggable({ id, className = '', children, ...props }: ViewProps & { id: string }): ReactNode {
  const scope = use(DragScopeContext);
  const ref = useRef<View>(null);
  const isLifted = useDrag(drag => drag.source?.id === id);
  // Only notes the touch: declining it leaves taps and scrolling as they were.
  const noteTouch = (): boolean => {
    if (scope && ref.current)
      scope.touched = { id, view: ref.current, card: children };
    return false;
  };
  return (
    <View
      ref={ref}
      collapsable={false}
      className={`${className} ${isLifted ? 'opacity-30' : ''}`}
      onStartShouldSetResponderCapture={noteTouch}
      {...props}
    >
      {children}
    </View>
  );
}
