import type { ReactNode } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { DragSession } from './drag-session';
import type { DragScope, Point } from './drag-state';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Pop } from '@/components/ui/pop';
import { Text } from '@/components/ui/text';
import { startDrag } from './drag-session';
import { DragScopeContext, useDrag } from './drag-state';
import { boundsOf } from './hit-test';
import { guardDrags, mouseGestures } from './pointer';

const LONG_PRESS_MS = 300;
const LINE = 3;

function LandingMark(): ReactNode {
  const landing = useDrag(drag => drag.landing);
  if (!landing)
    return null;
  const { x, y, width, height } = landing.marker;
  return (
    <>
      {width === 0 || height === 0
        ? (
            <View
              testID="landing"
              className="absolute rounded-full bg-action"
              style={{ left: x - LINE / 2, top: y - LINE / 2, width: width + LINE, height: height + LINE }}
            />
          )
        : (
            <View
              testID="landing"
              className="absolute z-10 rounded-lg border-2 border-dashed border-action"
              style={{ left: x, top: y, width, height }}
            />
          )}
      {landing.label !== undefined && (
        <View className="absolute inset-x-2 z-10 flex-row" style={{ top: Math.max(0, y - 64) }}>
          <View className="shrink" style={{ width: Math.max(0, x + width / 2 - 64) }} />
          <View className="rounded-full bg-ink px-3 py-1"><Text variant="detailStrong" tone="inverse">{landing.label}</Text></View>
        </View>
      )}
    </>
  );
}

function LiftedCard({ corner }: { corner: SharedValue<Point> }): ReactNode {
  const source = useDrag(drag => drag.source);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: corner.get().x }, { translateY: corner.get().y }, { rotate: '1.5deg' }, { scale: 0.92 }] }));
  return source && (
    <Animated.View style={[{ position: 'absolute', width: source.width }, style]}>
      <Pop from={1.1}>
        <View
          testID="lifted"
          className="rounded-xl bg-raised opacity-85 shadow-xl outline outline-action"
          style={{ height: source.height }}
        >
          {source.card}
        </View>
      </Pop>
    </Animated.View>
  );
}

/**
 * Lets the `Draggable`s inside it be dropped on the drop zones inside it. The gesture belongs to the area and
 * not to the thing dragged, which a list may recycle as it scrolls.
 */
export function DragArea({ children }: { children: ReactNode }): ReactNode {
  const area = useRef<View>(null);
  const session = useRef<DragSession>(undefined);
  const [scope] = useState<DragScope>(() => ({ zones: new Map(), touched: undefined }));
  const corner = useSharedValue<Point>({ x: 0, y: 0 });
  const isDragging = useDrag(drag => drag.scope === scope);

  const finish = useCallback((dropped: boolean) => {
    session.current?.finish(dropped);
    session.current = undefined;
  }, []);

  const gesture = useMemo(() => {
    let grabbedAt: Point = { x: 0, y: 0 };
    let origin = grabbedAt;
    const inWindow = ({ x, y }: Point): Point => ({ x: origin.x + x, y: origin.y + y });
    const dragging = (pan: PanGesture): PanGesture => pan
      .runOnJS(true)
      .onBegin((event) => {
        origin = area.current ? boundsOf(area.current) : origin;
        grabbedAt = inWindow(event);
      })
      .onStart(() => {
        session.current = scope.touched && startDrag({ scope, source: scope.touched, area: origin, grabbedAt, placeCard: point => corner.set(point) });
      })
      .onUpdate(event => session.current?.moveTo(inWindow(event)))
      .onEnd((_, dropped) => finish(dropped));
    return Gesture.Race(...[Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS), ...mouseGestures(() => scope.touched !== undefined)].map(dragging));
  }, [scope, corner, finish]);

  useEffect(() => guardDrags(area.current, () => session.current !== undefined, () => finish(false)), [finish]);
  useEffect(() => () => finish(false), [finish]);

  const forgetTouched = (): boolean => {
    scope.touched = undefined;
    return false;
  };
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={area} collapsable={false} className="flex-1" onStartShouldSetResponderCapture={forgetTouched}>
        <DragScopeContext value={scope}>{children}</DragScopeContext>
        {isDragging && (
          <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden">
            <LandingMark />
            <LiftedCard corner={corner} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
