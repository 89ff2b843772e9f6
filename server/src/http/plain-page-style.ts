export const PAGE_STYLE = `
:root {
  --background: #ffffff; --foreground: #0f172a; --muted: #f1f5f9; --muted-foreground: #475569;
  --border: #dbe2ec; --input: #7c8aa0; --primary: #00227c; --accent: #ec7414;
  --success: #166534; --success-tint: #ecfdf3; --warning: #713f12; --warning-tint: #fef9c3;
  --destructive: #b91c1c; color-scheme: light dark;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220; --foreground: #f1f5f9; --muted: #1c2740; --muted-foreground: #a9b6cb;
    --border: #2a3752; --primary: #9db8ff; --destructive: #fca5a5;
    --success: #86efac; --success-tint: #0f2e1c; --warning: #fde68a; --warning-tint: #35290b;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 460px; margin: 0 auto; padding: 40px 20px; background: var(--background);
  color: var(--foreground); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere;
}
header {
  display: flex; align-items: center; justify-content: center; gap: 12px; margin-bottom: 28px;
  color: var(--primary); font-size: 26px; font-weight: 700;
}
.ground { fill: #00227c; }
.tubes { stroke: #ffffff; stroke-width: 5; stroke-linecap: round; }
.board { fill: var(--accent); }
main { padding: 24px 20px; border: 1px solid var(--border); border-radius: 16px; }
h1 { margin-bottom: 8px; color: var(--primary); font-size: 24px; line-height: 1.25; }
p { color: var(--muted-foreground); }
label { display: block; margin: 20px 0 6px; font-size: 17px; font-weight: 600; }
input, button { width: 100%; min-height: 56px; border-radius: 12px; font: inherit; }
input { padding: 0 16px; border: 1px solid var(--input); background: none; color: inherit; }
input[aria-invalid='true'] { border: 2px solid var(--destructive); }
input + p { margin-top: 6px; font-size: 14px; }
[role='alert'] { color: var(--destructive); font-weight: 600; }
button {
  margin-top: 24px; border: 0; background: var(--primary); color: var(--background);
  font-size: 17px; font-weight: 600; cursor: pointer;
}
button:active { opacity: 0.85; }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
.account {
  margin-top: 16px; padding: 12px 16px; border-radius: 12px; background: var(--muted); color: inherit;
}
.choice {
  display: flex; align-items: center; gap: 14px; margin: 12px 0 0; padding: 12px 16px;
  border: 1px solid var(--border); border-radius: 12px; cursor: pointer;
}
.choice input { flex: none; width: 24px; min-height: 24px; accent-color: var(--primary); }
.choice small { display: block; color: var(--muted-foreground); font-size: 14px; font-weight: 400; }
.saved {
  margin-top: 16px; padding: 12px 16px; border-radius: 12px; background: var(--success-tint);
  color: var(--success); font-weight: 600;
}
.notice { text-align: center; }
.disc {
  display: block; width: 64px; height: 64px; margin: 0 auto 16px; padding: 16px; border-radius: 50%;
  fill: none; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round;
}
.success { background: var(--success-tint); stroke: var(--success); }
.warning { background: var(--warning-tint); stroke: var(--warning); }
`;
