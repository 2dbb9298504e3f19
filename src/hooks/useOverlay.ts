import { useRequiredContext } from './useRequiredContext';
import {
  CurrentOverlayContext,
  OverlayControlsContext,
  type CurrentOverlay,
  type OverlayControls,
} from '../context/OverlayContext';

export function useOverlayControls(): OverlayControls {
  return useRequiredContext(OverlayControlsContext, 'OverlayControlsContext');
}

/** Returns the overlay that contains the calling component. */
export function useCurrentOverlay(): CurrentOverlay {
  return useRequiredContext(CurrentOverlayContext, 'CurrentOverlayContext');
}
