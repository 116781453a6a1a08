.view {
  position: absolute !important;
  inset: 0;
  background: none !important;
}

/* The app shows loading and failure itself. */
.pnlm-load-box,
.pnlm-error-msg,
.pnlm-about-msg {
  display: none !important;
}

.arrows {
  position: absolute;
  left: 50%;
  bottom: 150px;
}

.arrows button {
  position: absolute;
  margin: -24px;
  width: 48px;
  height: 48px;
  padding: 10px;
  border: 0;
  border-radius: 50%;
  box-shadow: 0 2px 4px rgb(0 0 0 / 25%);
  cursor: pointer;
}

.arrows button:active {
  opacity: 0.7;
}
