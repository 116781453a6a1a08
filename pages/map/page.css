body {
  -webkit-user-select: none;
  user-select: none;
}

.maplibregl-marker-covered,
.halo,
.cone,
.dot,
.traveller {
  pointer-events: none;
}

.maplibregl-marker svg {
  display: block;
}

.raised {
  filter: drop-shadow(0 1px 1.5px rgb(0 0 0 / 35%));
}

.halo {
  border: 1px solid;
  border-radius: 50%;
}

.pin,
.label {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

.pin:active > *,
.label:active > * {
  filter: brightness(0.85);
}

.label {
  min-width: 44px;
  height: 44px;
}

.label::after {
  content: '';
  position: absolute;
  bottom: 4px;
  left: calc(50% - 6px);
  border: 6px solid transparent;
  border-top-color: currentcolor;
  border-bottom: 0;
  filter: drop-shadow(0 1.5px 0.5px rgb(0 0 0 / 25%));
}

.label span {
  display: block;
  max-width: 180px;
  padding: 4px 9px;
  border-radius: 8px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 35%);
  font:
    700 13px/18px Roboto,
    system-ui,
    sans-serif;
  white-space: nowrap;
  overflow: hidden;
  text-overflow: ellipsis;
}

/* From the ground up; the halo and the cone lie on it. */
.pin-result,
.pin-origin {
  z-index: 1;
}

.dot,
.label {
  z-index: 2;
}

.label.strong {
  z-index: 3;
}

.pin-pin,
.traveller {
  z-index: 4;
}
