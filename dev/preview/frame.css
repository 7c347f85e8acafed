@import './fonts.css';

* {
  box-sizing: border-box;
}
body {
  display: flex;
  height: 100vh;
  margin: 0;
  background: #e6e8f0;
  color: #111827;
  font: 14px/1.4 Manrope-SemiBold, sans-serif;
}
.message {
  max-width: 28em;
  margin: auto;
  padding: 24px;
  font-size: 18px;
}
#wall {
  position: relative;
  flex: 1;
  margin: 24px;
}
#tablet {
  position: absolute;
  top: 50%;
  left: 50%;
  padding: 28px;
  border-radius: 44px;
  background: #111827;
  box-shadow: 0 24px 60px #11182740;
}
iframe {
  display: block;
  border: 0;
  border-radius: 16px;
  background: #f7f8fd;
}
aside {
  width: 340px;
  padding: 20px;
  overflow-y: auto;
  background: #fff;
}
h1,
h2 {
  margin: 0 0 6px;
  font: 15px Manrope-ExtraBold, sans-serif;
}
h1 {
  color: #0a3a9b;
  font-size: 20px;
}
section {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid #e6e8f0;
}
p,
dl {
  margin: 6px 0;
}
p,
dt,
form label {
  color: #566072;
}
dt {
  margin-top: 6px;
}
dd {
  margin: 0;
  overflow-wrap: anywhere;
  user-select: all;
}
a,
#status {
  color: #0a3a9b;
}
.row {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-top: 4px;
}
button,
select,
#phrase {
  padding: 8px 10px;
  border: 1px solid #c9cedb;
  border-radius: 10px;
  background: #f7f8fd;
  color: inherit;
  font: inherit;
}
button:active {
  background: #e6e8f0;
}
#phrase {
  flex: 1;
  min-width: 0;
}
#network {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: #0a8542;
}
