/* What the operating system draws on a phone. */

html {
  color-scheme: light dark;
  background: #3a3a3c;
}

/* A phone-width column. The transform makes it the containing block of fixed elements. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
  background: #000000;
}

/* react-native-safe-area-context reads the insets from this element. */
div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* The tab bar */

[role='tablist'][aria-label='Main'] {
  --home-bar-height: 30px;
  position: static;
  order: 1;
  flex: none;
  transform: none;
  max-width: none;
  height: calc(53px + var(--home-bar-height));
  padding: 4px 0 var(--home-bar-height);
  border-radius: 0;
}

[role='tablist'][aria-label='Main'] [role='tab'] {
  flex: 1;
  padding: 0;
  background: none;
}

[role='tablist'][aria-label='Main'] [role='tab'] span {
  font: 11px Inter_600SemiBold;
  opacity: 1 !important;
}

[role='tab'] span::before {
  display: block;
  content: var(--tab-icon) / '';
  font: 25px/29px ionicons;
}

[role='tab']:nth-child(1) {
  --tab-icon: var(--tab-icon-1);
}
[role='tab']:nth-child(2) {
  --tab-icon: var(--tab-icon-2);
}
[role='tab']:nth-child(3) {
  --tab-icon: var(--tab-icon-3);
}
[role='tab']:nth-child(4) {
  --tab-icon: var(--tab-icon-4);
}

[role='tabpanel'] {
  min-height: 0;
  outline: none;
}

/* A short phone has a plain status bar and no home bar. */
@media (max-height: 700px) {
  div[style*='safe-area-inset'] {
    padding: 24px 0 0 !important;
  }

  [role='tablist'][aria-label='Main'] {
    --home-bar-height: 4px;
  }
}

/* Text fields and the picker */

input,
textarea {
  outline: none;
}

select {
  min-height: 52px;
  padding: 0 12px;
  border: 0 solid transparent !important;
  border-right-width: 12px !important;
  border-radius: 14px;
  background: light-dark(#e5e7eb, #2c2c2e);
  font: 21px Inter_600SemiBold !important;
}

* {
  scrollbar-width: none;
}

/* The alert */

dialog {
  width: 280px;
  padding: 0;
  border: 0;
  border-radius: 18px;
  background: light-dark(#f9fafb, #2c2c2e);
  text-align: center;
}

dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

dialog h2 {
  margin: 20px 16px 4px;
  font: 17px/22px Inter_600SemiBold;
}

dialog p {
  margin: 0 16px 20px;
  font: 13px/18px Inter_500Medium;
}

dialog form {
  display: flex;
  border-top: 1px solid rgb(128 128 128 / 30%);
}

dialog button {
  flex: 1;
  min-height: 46px;
  border: 0;
  outline: none;
  background: none;
  color: light-dark(#0069b4, #93c5fd);
  font: 16px Inter_600SemiBold;
  cursor: pointer;
}

dialog button[value='confirm'] {
  border-left: 1px solid rgb(128 128 128 / 30%);
  color: light-dark(#b91c1c, #f87171);
}
