import { useState } from 'react';

import { DevPanel } from './panel/DevPanel';
import './PreviewPage.css';
import { useAppFonts } from './useAppFonts';

export function PreviewPage() {
  const [services, setServices] = useState(null);
  const [launchCount, setLaunchCount] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  useAppFonts();

  function restartApp() {
    setLaunchCount((count) => count + 1);
    setIsPanelOpen(false);
  }

  return (
    <main className="preview-page" data-panel-open={isPanelOpen}>
      <div className="phone-frame">
        <iframe
          key={launchCount}
          title="Cagework"
          src={`/device${location.search}`}
          onLoad={(event) => setServices(event.currentTarget.contentWindow.previewServices)}
        />
      </div>
      {services && <DevPanel services={services} onRestartApp={restartApp} />}
      <button
        className="panel-toggle"
        aria-label="Toggle dev panel"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      />
    </main>
  );
}
