* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 42rem;
  margin: auto;
  padding: 24px 20px;
  background: #f5f2ff;
  color: #423b5c;
  font:
    1rem/1.55 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 32px;
  font-size: 1.125rem;
  font-weight: 700;
}

/* A drop of dew. */
header::before {
  content: '';
  width: 22px;
  height: 22px;
  border-radius: 3px 50% 50%;
  background: linear-gradient(135deg, #9b8cf5, #ff8fc7);
  rotate: 45deg;
}

main,
section,
form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  gap: 16px;
}

section,
form {
  padding: 20px;
  border-radius: 24px;
  background: #fff;
  box-shadow: 0 6px 18px rgb(155 140 245 / 10%);
}

h1 {
  font-size: 1.75rem;
  line-height: 1.3;
}

h2 {
  font-size: 1.125rem;
}

.summary {
  margin-bottom: 8px;
  color: #6f629b;
  font-size: 1.125rem;
}

label,
a,
button {
  font: inherit;
  font-weight: 600;
}

label {
  margin-bottom: -6px;
}

input {
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid #6f629b;
  border-radius: 12px;
  color: inherit;
  font: inherit;
}

input:read-only {
  border-color: transparent;
  background: #f5f2ff;
}

#problem {
  color: #b9422d;
}

button {
  min-height: 54px;
  border: 0;
  border-radius: 20px;
  background: linear-gradient(135deg, #9b8cf5, #ff8fc7);
  color: #1f1c31;
  cursor: pointer;
}

button.danger {
  background: #ffe6e1;
  color: #b9422d;
}

a {
  padding: 10px 8px;
  color: #6250c8;
  text-align: center;
}

:is(a, button):active {
  opacity: 0.65;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 8px;
  margin-top: 16px;
}
