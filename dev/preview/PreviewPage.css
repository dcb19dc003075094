.preview-page {
  --phone-height: min(844px, 100dvh - 56px);
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-width: 0;
  padding: 0 16px;
  background: radial-gradient(circle at 35% 30%, #363b45, #15171b 75%);
}

.phone-frame {
  position: relative;
  flex: none;
  padding: 11px;
  border-radius: 58px;
  background: #050505;
  box-shadow:
    0 0 0 2px #666c76,
    0 30px 80px #000a;
}

.phone-frame::after {
  content: '';
  position: absolute;
  top: 21px;
  left: calc(50% - 52px);
  width: 104px;
  height: 30px;
  border-radius: 15px;
  background: #050505;
}

.phone-frame iframe {
  display: block;
  width: 390px;
  height: var(--phone-height);
  border: 0;
  clip-path: inset(0 round 47px);
}

.preview-page .dev-panel {
  width: 400px;
  height: var(--phone-height);
}

.panel-toggle {
  display: none;
}

@media (max-width: 600px) {
  .preview-page,
  .phone-frame {
    padding: 0;
    box-shadow: none;
  }

  .phone-frame iframe {
    width: 100vw;
    height: 100dvh;
    clip-path: none;
  }

  .phone-frame::after,
  .preview-page[data-panel-open='false'] .dev-panel {
    display: none;
  }

  .preview-page .dev-panel {
    position: fixed;
    inset: 0;
    width: auto;
    height: auto;
    padding: 20px;
    background: #15171b;
  }

  .panel-toggle {
    display: block;
    position: fixed;
    top: 45%;
    right: 0;
    width: 12px;
    height: 64px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: #80889499;
  }
}
