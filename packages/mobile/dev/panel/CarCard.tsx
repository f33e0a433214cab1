// Drives the simulated car along a saved route or a path to record.

import { useEffect, useState } from 'react';
import type { Preview } from '../phone/createPreview';
import {
  fetchRoutes,
  parkOnRecordingPath,
  parkOnRoute,
  REPORT_DISTANCE_MI,
  reportCrashAhead,
} from './carActions';
import { ActionButton, Card, Toggle } from './controls';
import { usePolling } from './usePolling';

const RECORDING_PATH_ID = 'recording';
const TOP_SPEED_MPH = 75;
const SPEED_UP_FACTORS = [1, 5, 20];
const SPEED_UP_INTERVAL_MS = 250;

export function CarCard({ preview }: { preview: Preview }) {
  const { car } = preview;
  const { clock } = preview.platform;
  const routes = usePolling(fetchRoutes) ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const [speedUpFactor, setSpeedUpFactor] = useState(1);
  const pathId = selectedId ?? routes[0]?.id ?? RECORDING_PATH_ID;
  const isUnderWay = car.remainingMi > 0;
  const isMoving = isUnderWay && car.mph > 0;

  useEffect(() => {
    if (!isMoving || speedUpFactor === 1) {
      return;
    }
    const timer = setInterval(
      () => void clock.fastForward((speedUpFactor - 1) * SPEED_UP_INTERVAL_MS),
      SPEED_UP_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, [clock, isMoving, speedUpFactor]);

  const parkAtStart = (id: string) => {
    const route = routes.find(candidate => candidate.id === id);
    return route ? parkOnRoute(car, route) : parkOnRecordingPath(car);
  };

  const startCar = async () => {
    if (!isUnderWay) {
      await parkAtStart(pathId);
    }
    car.update({ mph: TOP_SPEED_MPH });
  };

  const selectPath = (id: string) => {
    setSelectedId(id);
    car.parkAt(car.getPositionAhead(0));
  };

  return (
    <Card
      title="Car"
      hint="Start a drive or a recording in the app, then start the car."
    >
      <select
        aria-label="Path"
        value={pathId}
        onChange={({ target }) => selectPath(target.value)}
      >
        {routes.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
        <option value={RECORDING_PATH_ID}>A short errand to record</option>
      </select>
      <div className="buttons">
        <ActionButton
          isPrimary
          onPress={isMoving ? () => car.update({ mph: 0 }) : startCar}
        >
          {isMoving ? 'Stop the car' : 'Start the car'}
        </ActionButton>
        <ActionButton onPress={() => parkAtStart(pathId)}>
          Park at the start
        </ActionButton>
      </div>
      <div className="row">
        <progress value={car.offsetMi} max={car.lengthMi || 1} />
        {car.offsetMi.toFixed(1)} of {car.lengthMi.toFixed(1)} mi
      </div>
      <div className="row">
        Speed-up
        <div className="segments">
          {SPEED_UP_FACTORS.map(factor => (
            <button
              key={factor}
              aria-pressed={factor === speedUpFactor}
              onClick={() => setSpeedUpFactor(factor)}
            >
              {factor}×
            </button>
          ))}
        </div>
      </div>
      <Toggle
        label="Leave the route"
        isOn={car.isLeavingRoute}
        onChange={isLeavingRoute => car.update({ isLeavingRoute })}
      />
      <Toggle
        label="Lose GPS"
        isOn={!car.hasGps}
        onChange={isLost => car.update({ hasGps: !isLost })}
      />
      <ActionButton
        isDisabled={!isUnderWay}
        onPress={() => reportCrashAhead(car)}
      >
        Another driver reports a crash {REPORT_DISTANCE_MI} mi ahead
      </ActionButton>
    </Card>
  );
}
