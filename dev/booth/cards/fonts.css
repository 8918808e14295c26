@font-face {
  font-family: 'Practice Cards';
  font-weight: 400;
  src: url('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
}

@font-face {
  font-family: 'Practice Cards';
  font-weight: 700;
  src: url('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf');
}
