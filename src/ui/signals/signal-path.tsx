import type { ReactNode, RefObject } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import type { Signal } from './signal';
import { useSignalBinding } from './use-signal-binding';

interface SignalPathProps extends Omit<PathProps, 'd'> {
  pathData: Signal<string>;
}

/** What react-native-svg passes to a `ref` in a browser. */
interface WebShape {
  elementRef: RefObject<{ setAttribute(name: string, value: string): void } | null>;
}

function writePathData({ elementRef }: WebShape, pathData: string): void {
  elementRef.current?.setAttribute('d', pathData);
}

export function SignalPath({ pathData, ...pathProps }: SignalPathProps): ReactNode {
  const [value, ref] = useSignalBinding(pathData, writePathData);
  return <Path {...pathProps} ref={ref} d={value} />;
}
