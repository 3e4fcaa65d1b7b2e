@import 'tailwindcss';
@import 'uniwind';

@theme {
  --breakpoint-roomy: 360px;
  --breakpoint-wide: 900px;

  /* Phones take a font file for each weight, so a weight is a family. */
  --font-weight-*: initial;
  --font-regular: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';
  --font-icons: 'ionicons';

  --text-brand: 40px;
  --text-brand--line-height: 48px;
  --text-title: 30px;
  --text-title--line-height: 36px;
  --text-heading: 22px;
  --text-heading--line-height: 28px;
  --text-lead: 17px;
  --text-lead--line-height: 24px;
  --text-body: 15px;
  --text-body--line-height: 21px;
  --text-detail: 13px;
  --text-detail--line-height: 18px;
  --text-label: 12px;
  --text-label--line-height: 16px;
  --text-tiny: 11px;
  --text-tiny--line-height: 14px;
}

@layer theme {
  :root {
    @variant dark {
      --color-page: #0a0a0c;
      --color-card: #141417;
      --color-raised: #1f1f24;
      --color-hairline: #262630;
      --color-outline: #6a6a80;
      --color-scrim: #000000a6;
      --color-ink: #f0f0f5;
      --color-muted: #a6a6b6;
      --color-fill: #7352f2;
      --color-action: #aa8aff;
      --color-action-soft: #29243b;
      --color-done: #6ec6b8;
      --color-done-soft: #1d2c2c;
      --color-danger: #ff6b61;
      --color-danger-soft: #352021;
      --color-warn: #f5b041;
      --color-warn-soft: #30271a;
      --color-info: #7faaf5;
      --color-info-soft: #222938;
      --color-pink: #f58ac8;
      --color-pink-soft: #33232f;
      --color-green: #8fd16a;
      --color-green-soft: #232d21;
    }

    @variant light {
      --color-page: #f5f5f7;
      --color-card: #ffffff;
      --color-raised: #ebebf0;
      --color-hairline: #e0e0e6;
      --color-outline: #8a8a98;
      --color-scrim: #1c1c1e66;
      --color-ink: #1c1c1e;
      --color-muted: #62626f;
      --color-fill: #7352f2;
      --color-action: #6040d4;
      --color-action-soft: #ebe6fc;
      --color-done: #1f7466;
      --color-done-soft: #dff0ec;
      --color-danger: #c62828;
      --color-danger-soft: #fce8e6;
      --color-warn: #985a00;
      --color-warn-soft: #faecd4;
      --color-info: #2459d0;
      --color-info-soft: #e2eafb;
      --color-pink: #b02572;
      --color-pink-soft: #fae4f0;
      --color-green: #38711a;
      --color-green-soft: #e5f2dc;
    }
  }
}
