* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: #111;
  color: #fff;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 6px solid #494949;
  border-radius: 30px;
}
main,
form,
section,
label {
  display: grid;
  gap: 8px;
}
main {
  width: 440px;
}
form,
section,
.warning {
  padding: 12px 16px;
  border-radius: 16px;
  background: #262626;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  font-size: 16px;
}
label {
  gap: 4px;
  color: #a0a0a0;
}
input,
button {
  min-height: 44px;
  padding: 0 12px;
  border-radius: 8px;
  color: #fff;
  font: inherit;
}
input {
  border: 1px solid #494949;
  background: #1a1a1a;
}
button {
  border: 0;
  background: #6155ac;
  font-weight: 700;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
code,
output {
  overflow-wrap: anywhere;
}
output:empty {
  display: none;
}
#payee {
  user-select: all;
}
.warning strong {
  color: #f2c261;
}
.failed {
  color: #f97068;
}
