html {
  height: 100%;
  overflow: hidden;
  display: flex;
  align-items: center;
  justify-content: center;
  background: light-dark(#dad5c5, #0b0e0c);
  color-scheme: light dark;
}

body {
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* Makes the body the containing block of modals, which have fixed position. */
  transform: translateZ(0);
}

#root {
  height: 100%;
  display: flex;
}

* {
  scrollbar-width: none;
}

@media (min-width: 500px) {
  body {
    max-width: 390px;
    max-height: 844px;
    border-radius: 28px;
  }
}
