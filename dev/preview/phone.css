body {
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, an icon keeps its size beside text that wraps. */
svg {
  flex-shrink: 0;
}

/* fontScale.ts sets the attribute and both properties. */
[data-font-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/* Black over light content and white over dark content. */
.system-bar {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.clock {
  top: 20px;
  left: 40px;
  width: 30px;
  height: 14px;
  mask: url('./clock.svg');
}

.indicators {
  top: 20px;
  right: 26px;
  width: 74px;
  height: 14px;
  mask: url('./indicators.svg');
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.date-picker {
  border: 0;
  border-radius: 16px;
  padding: 20px;
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.date-picker input,
.date-picker button {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid #92868b;
  border-radius: 12px;
  background: none;
  font: 16px 'Outfit-Medium';
}

.date-picker input {
  grid-column: span 2;
}

.notification-banner {
  position: fixed;
  z-index: 99999;
  inset: 48px 10px auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  width: calc(100% - 20px);
  background: #f5f2f3;
  box-shadow: 0 6px 24px #0004;
  color: #1f1519;
  font: 14px/20px 'Outfit-Regular';
  text-align: left;
  white-space: pre-line;
}
