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
  }
}
