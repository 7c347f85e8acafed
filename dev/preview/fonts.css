/* Named as Android names them: after their files. */
@font-face {
  font-family: Manrope-SemiBold;
  src: url('/fonts/Manrope-SemiBold.ttf');
}
@font-face {
  font-family: Manrope-Bold;
  src: url('/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-ExtraBold;
  src: url('/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
