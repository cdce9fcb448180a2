/* Pages of text. */
@import './base.css';
