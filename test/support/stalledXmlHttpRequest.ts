/** A connection that the server accepts and never answers. Import it before axios. */
class StalledXmlHttpRequest {
  timeout = 0;
  ontimeout?: () => void;

  open(): void {}
  setRequestHeader(): void {}
  send(): void {
    if (this.timeout > 0) {
      setTimeout(() => this.ontimeout?.(), this.timeout);
    }
  }
}

Object.assign(globalThis, { XMLHttpRequest: StalledXmlHttpRequest });
