:root {
  color-scheme: dark;
  --brand: #0a2444;
  --primary: #8dbbff;
  --on-primary: #06203f;
  --primary-container: #173559;
  --success: #62d79b;
  --error: #ffb4ab;
  --background: #07121f;
  --surface: #101f33;
  --divider: #23364f;
  --text: #eef3fa;
  --secondary-text: #a9b8cc;
}
