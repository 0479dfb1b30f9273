const UNREACHABLE = {
  timeout: 'The server took too long to answer',
  unreachable: 'The server cannot be reached',
};

/** Any call that did not succeed. `status` is 0 if our server gave no answer. */
export class CallFailure extends Error {
  constructor(status, body) {
    super(status === 403 ? 'Not allowed' : body.message);
    this.status = status;
    this.code = body.code;
    this.body = { ...body, message: this.message };
  }

  static silence(code = 'unreachable') {
    return new CallFailure(0, { code, message: UNREACHABLE[code] });
  }

  get unreachable() {
    return this.status === 0;
  }

  /** The server judged the request itself, so sending it again would change nothing. */
  get definite() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}
