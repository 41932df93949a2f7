body {
  background: #faf7f7;
  color: #1f1519;
  font: 14px/20px 'Outfit-Regular', sans-serif;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4vw;
  height: 100%;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #1f1519;
  border-radius: 54px;
  background: #fff;
  box-shadow: 0 24px 60px #1f151933;
}

aside {
  box-sizing: border-box;
  width: 360px;
  max-height: 100%;
  padding: 20px 4px;
  overflow-y: auto;
}

h1 {
  margin: 0 0 8px;
  color: #d20236;
  font: 32px/36px 'YesevaOne-Regular';
}

h2 {
  margin: 22px 0 8px;
  font: 600 12px 'Outfit-SemiBold';
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

p,
ul,
button span {
  margin: 0;
  padding: 0;
  color: #665c60;
  list-style: none;
}

code {
  margin-right: 8px;
  color: #d20236;
  font: 600 20px/28px 'Outfit-SemiBold';
  letter-spacing: 2px;
  user-select: all;
}

strong {
  font: 600 15px/20px 'Outfit-SemiBold';
}

button {
  padding: 9px 14px;
  border: 1px solid #e0dadc;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:hover {
  border-color: #d20236;
  background: #fdf2f5;
}

label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 30px;
  accent-color: #d20236;
}

.accounts {
  display: grid;
  gap: 6px;
}

.accounts button {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  text-align: right;
}

.actions {
  display: flex;
  gap: 8px;
  margin-top: 10px;
}
