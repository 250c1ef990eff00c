import { createElement, useEffect, useEffectEvent } from 'react';
import { type ModalProps, Platform } from 'react-native';

/** Unlike the preset's mock, it calls `onDismiss` as the native component does: on iOS only. */
export function FakeModal(props: ModalProps) {
  const { visible = true, onDismiss } = props;
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') reportDismissal();
  }, [visible]);
  return visible ? createElement('Modal', props) : null;
}
