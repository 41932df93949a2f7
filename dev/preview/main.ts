const MAX_PHONE_WIDTH = 600;

// A wide window shows the panel and a phone frame, whose narrow iframe loads this page again.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  import('./panel/mountPanel');
} else {
  import('./mountApp');
}

export {};
