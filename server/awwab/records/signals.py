from blinker import Signal

# Sent with the User as sender, inside a transaction that changes their streaks or check-ins.
progress_changed = Signal()
