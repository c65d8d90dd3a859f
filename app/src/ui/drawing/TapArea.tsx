import type { Day, Point } from '@crews/core';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent, type View } from 'react-native';
import { usePhone } from '../../hooks/usePhone';
import { DayList, type DrawnDays } from './DayList';

interface Props extends DrawnDays {
  label: string;
  /** Gets where the finger was. */
  onTap: (point: Point) => void;
  onDay: (day: Day) => void;
  children: ReactNode;
}

/** A drawing that can be pressed. A keyboard or a screen reader cannot aim, and gets a list. */
export function TapArea({ label, onTap, onDay, children, ...days }: Props) {
  const { screenReader } = usePhone().ports;
  const area = useRef<View>(null);
  const [listing, setListing] = useState(false);

  const locate = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    area.current?.measure((_x, _y, width, height, left, top) => {
      const [x, y] = [pageX - left, pageY - top];
      const aimed = x >= 0 && x <= width && y >= 0 && y <= height && !screenReader.get();
      if (aimed) onTap({ x, y });
      else setListing(true);
    });

  function pick(day: Day) {
    setListing(false);
    onDay(day);
  }

  return (
    <>
      <Pressable ref={area} role="button" aria-label={label} onPress={locate}>
        {children}
      </Pressable>
      {listing && <DayList {...days} onDay={pick} onClose={() => setListing(false)} />}
    </>
  );
}
