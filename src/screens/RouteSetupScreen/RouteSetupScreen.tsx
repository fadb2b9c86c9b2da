import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {defaultModeAtom} from '@/atoms/settings';
import ScreenFrame from '@/components/ScreenFrame';
import {useIsCompactHeight} from '@/hooks/useIsCompactHeight';
import {followsWheelchairRules} from '@/models/routeWarnings';
import type {StackScreenProps} from '@/navigation/params';

import EndpointsSection from './sections/EndpointsSection';
import LimitsSection from './sections/LimitsSection';
import ModeSection from './sections/ModeSection';
import RouteListSection from './sections/RouteListSection';
import RouteMapSection from './sections/RouteMapSection';
import StartSection from './sections/StartSection';
import StatusSection from './sections/StatusSection';
import WarningsSection from './sections/WarningsSection';
import {useEndpoints} from './useEndpoints';
import {useRouteOptions} from './useRouteOptions';

export default function RouteSetupScreen({
  route: {params},
}: StackScreenProps<'RouteSetup'>) {
  const defaultMode = useAtomValue(defaultModeAtom);
  const [mode, setMode] = useState(params.mode ?? defaultMode);
  const endpoints = useEndpoints(params);
  const options = useRouteOptions(endpoints, mode);

  const isHeaderPinned = !useIsCompactHeight();
  const header = (
    <>
      <EndpointsSection endpoints={endpoints} />
      <ModeSection mode={mode} onChange={setMode} />
      {isHeaderPinned ? <RouteMapSection options={options} /> : null}
    </>
  );

  return (
    <ScreenFrame footer={<StartSection options={options} />}>
      {isHeaderPinned ? header : null}
      <ScrollView contentContainerClassName="pb-3">
        {isHeaderPinned ? null : header}
        <View className="pb-4">
          <StatusSection endpoints={endpoints} query={options.query} />
          <RouteListSection options={options} />
        </View>
        {/* On a short screen, errors and hazards come before the map. */}
        {isHeaderPinned ? null : <RouteMapSection options={options} />}
        <WarningsSection options={options} />
        {followsWheelchairRules(mode) ? <LimitsSection /> : null}
      </ScrollView>
    </ScreenFrame>
  );
}
