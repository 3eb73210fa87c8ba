from blinker import Signal

# Sent with the User as sender, inside the transaction that marks the account deleted.
account_deleted = Signal()
