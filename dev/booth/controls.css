#practice-booth {
  display: flex;
  gap: 6px;
  align-items: center;
  box-sizing: border-box;
  padding: 4px 6px 4px 12px;
  background: #263238;
  color: #fff;
  font:
    14px/1.35 system-ui,
    sans-serif;

  div {
    flex: 1;
    min-width: 0;
    white-space: nowrap;
  }

  h2 {
    margin: 0;
    color: #b0bec5;
    font-size: 11px;
    font-weight: 400;
  }

  .lying {
    margin: 0;
    overflow: hidden;
    font-size: 13px;
    font-weight: 600;
    text-overflow: ellipsis;
  }

  .advice {
    margin: 8px 0;
    color: #cfd8dc;
    white-space: normal;
  }

  button {
    min-height: 44px;
    padding: 0 10px;
    border: 0;
    border-radius: 8px;
    background: #455a64;
    color: inherit;
    font: 600 13px sans-serif;
    cursor: pointer;
  }

  button[aria-pressed='true'] {
    background: #1976d2;
  }

  button:active {
    opacity: 0.8;
  }

  button:disabled {
    opacity: 0.45;
    cursor: default;
  }
}

/* A bar under the app. */
@media (width < 1000px) {
  body {
    flex-direction: column;
    align-items: center;
  }

  #app,
  #practice-booth {
    width: 100%;
  }

  #practice-booth .advice {
    display: none;
  }
}

@media (600px <= width < 1000px) {
  #practice-booth {
    max-width: 480px;
  }
}

/* A panel beside it. */
@media (width >= 1000px) {
  #practice-booth {
    position: fixed;
    top: 24px;
    left: calc(50% + 260px);
    flex-direction: column;
    gap: 8px;
    align-items: stretch;
    width: 224px;
    padding: 16px;
    border-radius: 12px;

    h2 {
      font-size: 13px;
    }

    .lying {
      font-size: 18px;
    }
  }
}
