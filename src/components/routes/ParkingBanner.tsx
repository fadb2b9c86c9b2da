import type {Route} from '@evenway/contract';
import {mdiParking} from '@mdi/js';

import Banner from '@/components/Banner';

interface ParkingBannerProps {
  route: Route;
  isAnnounced?: boolean;
}

/** Says whether a drive ends at accessible parking. Renders nothing for a walk. */
export default function ParkingBanner({
  route,
  isAnnounced,
}: ParkingBannerProps) {
  return route.notice === null ? null : (
    <Banner
      tone={route.endsAt === 'parking' ? 'brand' : 'caution'}
      icon={mdiParking}
      message={route.notice}
      isAnnounced={isAnnounced}
    />
  );
}
