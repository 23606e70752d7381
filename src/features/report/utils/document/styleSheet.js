import { html } from './html';

/**
 * expo-print takes page margins from `@page` on Android, but from a native option on iOS. Padding on
 * each page gives the same result on both. Nothing depends on a background, which printers may drop.
 */
export const STYLE_SHEET = html`<style>
  @page {
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      12px/16px -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    color: #15181d;
    -webkit-text-size-adjust: none;
  }
  .page {
    padding: 40px 44px 0;
  }
  .page + .page {
    page-break-before: always;
  }
  header,
  .heading {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 16px;
  }
  header {
    align-items: flex-end;
    padding-bottom: 10px;
    border-bottom: 2px solid #0b7a5a;
  }
  h1 {
    font-size: 22px;
    line-height: 30px;
    letter-spacing: -0.4px;
  }
  h2 {
    font-size: 14px;
    line-height: 20px;
    color: #0b7a5a;
  }
  section,
  footer {
    margin-top: 16px;
  }
  section > p,
  table {
    margin-top: 3px;
    overflow-wrap: anywhere;
  }
  .muted,
  th,
  footer {
    color: #555d6a;
  }
  small,
  th,
  footer {
    font-size: 10.5px;
  }
  .end {
    text-align: right;
  }
  .name {
    margin-bottom: 6px;
  }
  .figures {
    display: flex;
    gap: 8px;
  }
  .figures > div {
    flex: 1;
    padding: 8px 10px;
    border: 1px solid #d5d9e0;
    border-radius: 8px;
  }
  .figures b {
    font-size: 19px;
    line-height: 26px;
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 3px 8px 3px 0;
    border-bottom: 1px solid #d5d9e0;
    text-align: left;
    white-space: nowrap;
    overflow: hidden;
    text-overflow: ellipsis;
  }
  svg {
    display: block;
    width: 100%;
    margin-top: 4px;
  }
  svg text {
    font-size: 10.5px;
    fill: #555d6a;
  }
  .grid {
    stroke: #d5d9e0;
  }
  .mark line {
    stroke: #6247c4;
    stroke-dasharray: 3 3;
  }
  .mark text {
    fill: #6247c4;
  }
  .trend {
    fill: none;
    stroke: #0b7a5a;
    stroke-width: 2;
    stroke-linejoin: round;
  }
  .weigh-in {
    fill: #555d6a;
  }
</style>`;
