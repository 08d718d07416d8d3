@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Outfit-SemiBold';
  src: url('../assets/fonts/Outfit-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}

.shell {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  padding: 20px;
  overflow: auto;
  background: light-dark(#d9d8d0, #262b29);
  font:
    14px/1.45 'Inter-Regular',
    sans-serif;
}
.shell iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 44px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
}
.shell aside {
  width: 340px;
  overflow: auto;
}
.shell h2 {
  margin: 20px 0 6px;
  font:
    15px 'Inter-SemiBold',
    sans-serif;
}
.shell p,
.shell ul {
  margin: 6px 0;
  padding: 0;
  list-style: none;
}
.shell li {
  margin-bottom: 6px;
}
.shell button,
.shell select {
  padding: 6px 10px;
  font: inherit;
  text-align: left;
  white-space: pre-line;
}

/* A phone's multi-line input grows with its text. */
textarea {
  field-sizing: content;
}
