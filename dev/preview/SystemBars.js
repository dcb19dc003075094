import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { format } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';

import './SystemBars.css';

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, 10_000);
  return () => clearInterval(timer);
}

/** The status bar and the home indicator, drawn above the app and its modals. */
export function SystemBars({ network }) {
  const time = useSyncExternalStore(subscribeToClock, () => format(new Date(), 'h:mm'));
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const iconNames = isOnline ? ['signal-cellular-3', 'wifi', 'battery'] : ['airplane', 'battery'];

  return createPortal(
    <div className="system-bars" aria-hidden>
      <span className="status-time" data-text={time} />
      <span
        className="status-icons"
        data-text={String.fromCodePoint(...iconNames.map((name) => glyphs[name]))}
      />
      <span className="home-indicator" />
    </div>,
    document.body,
  );
}
