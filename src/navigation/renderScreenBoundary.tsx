import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import ScreenCrash from '@/components/ScreenCrash';

/** A navigator's `screenLayout` that confines a render error to its screen. */
export function renderScreenBoundary({children}: {children: ReactElement}) {
  return (
    <ErrorBoundary FallbackComponent={ScreenCrash}>{children}</ErrorBoundary>
  );
}
