import type { ReactElement } from 'react';
import { ANNOUNCED_LIVE_REGION, useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, type AppTextProps } from './AppText';

/** Text whose changes a screen reader speaks. `aria-live` alone does nothing on iOS. */
export function LiveText(props: AppTextProps & { children: string }): ReactElement {
  useChangeAnnouncement(props.children);
  return <AppText {...props} aria-live={ANNOUNCED_LIVE_REGION} />;
}
