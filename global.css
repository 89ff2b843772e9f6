@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  :root {
    --background: 0 0% 100%;
    --card: 0 0% 100%;
    --foreground: 222.2 47.4% 11.2%;
    --muted: 210 40% 96.1%;
    --muted-foreground: 215.3 19.3% 34.5%;
    --border: 215.3 30.9% 89.2%;
    --input: 216.7 15.9% 55.7%;
    --primary: 223.5 100% 24.3%;
    --primary-foreground: 0 0% 100%;
    --primary-tint: 213.8 100% 96.9%;
    --accent: 26.7 85% 50.2%;
    --accent-strong: 21.2 89% 28.6%;
    --accent-tint: 33.3 100% 96.5%;
    --success: 142.8 64.2% 24.1%;
    --success-tint: 144.7 81% 95.9%;
    --warning: 28.4 72.5% 25.7%;
    --warning-tint: 54.9 96.7% 88%;
    --destructive: 0 73.7% 41.8%;
    --destructive-tint: 0 85.7% 97.3%;
    /* The same in both themes: what is signed or drawn on, its ink, and the shade behind a dialog. */
    --paper: 0 0% 100%;
    --ink: 222.2 47.4% 11.2%;
    --scrim: 228.6 84% 4.9%;
    /* So are the ground of the mark, and the red of a prohibition sign. */
    --brand: 223.5 100% 24.3%;
    --stop: 0 73.7% 41.8%;
  }
}

/* Outside the layer, which Tailwind prunes. NativeWind finds a phone's dark values by this selector. */
.dark:root {
  --background: 220 48.8% 8.4%;
  --card: 220 41.5% 12.7%;
  --foreground: 210 40% 96.1%;
  --muted: 221.7 39.1% 18%;
  --muted-foreground: 217.1 24.6% 72.9%;
  --border: 220.5 32.3% 24.3%;
  --input: 216.7 15.9% 55.7%;
  --primary: 223.5 100% 80.8%;
  --primary-foreground: 226.2 81.2% 12.5%;
  --primary-tint: 223.8 54.2% 18.8%;
  --accent: 26.9 90.7% 58%;
  --accent-strong: 26.9 100% 79.4%;
  --accent-tint: 27.8 57.7% 13.9%;
  --success: 141.7 76.6% 73.1%;
  --success-tint: 145.2 50.8% 12%;
  --warning: 48 96.6% 76.7%;
  --warning-tint: 42.9 65.6% 12.5%;
  --destructive: 0 93.5% 81.8%;
  --destructive-tint: 356.9 49.4% 15.5%;
}
