.invitation-card {
  padding: 20px 16px;
  text-align: center;
}

.invitation-code {
  margin-bottom: 8px;
  font-size: clamp(1.25rem, 6.5vw, 1.75rem);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: 0.06em;
  -webkit-user-select: all;
  user-select: all;
}
