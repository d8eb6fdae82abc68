import { FormikContext, type FormikContextType } from 'formik';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';

import { ScrollToViewContext } from '../scroll-content';

/** A ref for a control's view, which is scrolled to when a submission ends with `hasError`. */
export function useScrollToError(hasError: boolean) {
  // Undefined outside a form, which Formik's own type omits.
  const form = useContext(FormikContext) as FormikContextType<unknown> | undefined;
  const { isSubmitting, submitCount } = form ?? {};
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  const scrollIfInvalid = useEffectEvent(() => {
    if (hasError && viewRef.current) scrollToView?.(viewRef.current);
  });
  useEffect(() => {
    if (!isSubmitting) scrollIfInvalid();
  }, [isSubmitting, submitCount]);

  return viewRef;
}
