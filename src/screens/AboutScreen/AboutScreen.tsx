import ScreenFrame from '@/components/ScreenFrame';

export default function AboutScreen() {
  return <ScreenFrame />;
}
