html,
body,
#panorama {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #15191d;
}

/* The app shows loading and errors itself, in the user's language. */
.pnlm-load-box,
.pnlm-error-msg,
.pnlm-about-msg {
  visibility: hidden;
}

.arrow {
  width: 150px;
  height: 150px;
  pointer-events: none;
  filter: drop-shadow(0 5px 5px rgb(0 0 0 / 55%));
}

/* Pannellum owns the hot spot's transform, so a child lies on the ground. */
.arrow::before {
  content: '';
  display: block;
  height: 100%;
  background: url('arrow.svg');
  transform: perspective(260px) rotateX(50deg) rotate(var(--rotation));
}
