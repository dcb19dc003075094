import { useEffect, useState, useSyncExternalStore } from 'react';

function Switch({ label, isOn, onChange }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function DeviceSwitches({ services: { network, mediaPicker } }) {
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  // A restart creates a new media picker, which needs the setting again.
  useEffect(() => {
    mediaPicker.setPermissionDenied(isPermissionDenied);
  }, [mediaPicker, isPermissionDenied]);

  return (
    <>
      <Switch
        label="Airplane mode"
        isOn={!isOnline}
        onChange={(isOn) => network.setOnline(!isOn)}
      />
      <Switch
        label="Deny camera and photos"
        isOn={isPermissionDenied}
        onChange={setIsPermissionDenied}
      />
    </>
  );
}
