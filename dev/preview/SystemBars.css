.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: #fff;
  pointer-events: none;
  /* Light on a dark screen and dark on a light one. */
  mix-blend-mode: difference;
}

/* Generated content, so that a test's text locator never matches the status bar. */
.system-bars [data-text]::before {
  content: attr(data-text);
}

.status-time {
  position: absolute;
  top: 15px;
  left: 36px;
  font: 16px/20px Outfit-SemiBold;
}

.status-icons {
  position: absolute;
  top: 15px;
  right: 24px;
  font: 17px/20px MaterialDesignIcons;
  letter-spacing: 4px;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
