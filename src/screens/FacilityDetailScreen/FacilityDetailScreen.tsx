import ScreenFrame from '@/components/ScreenFrame';

export default function FacilityDetailScreen() {
  return <ScreenFrame />;
}
