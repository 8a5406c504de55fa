title: Grandfather’s crossed hands
story: Jacob’s family in Egypt
intro: Jacob is very old now, and he can hardly see. Joseph hurries to his bedside and brings his two boys along.
talk: Jacob told his grandsons how God had cared for him all his life. What would you like to ask a grandparent or an older friend about God?

speeches: |
  1 Behold, your | messenger-to-joseph | worried
  2 Behold, your | attendant-of-jacob | gently
  3 God Almighty | jacob | remembering
  8 Who are | jacob | peering
  9 They are | joseph | proudly
  9 Please bring | jacob | warmly
  11 I didn’t | jacob | full of thanks
  15 The God | jacob | giving a blessing
  18 Not so | joseph | correcting him
  19 I know | jacob | kind but sure
  20 Israel will | jacob
  21 Behold, I | jacob | peacefully

scenes:
  - from: 1
    title: A visit to Grandfather
    event: true
    alt: Joseph brings his two boys into the tent, where old Jacob sits up in his bed to greet them.
    picture: |
      tent-interior morning
      bed 72 left size:0.85 y:94
      jacob on:bed 80 old sitting happy size:1.2
      joseph 11 vizier walking worried
      manasseh 30 waving happy size:1.1 y:92 focus
      ephraim 44 running joyful y:99
  - from: 8
    title: Right hand, left hand
    event: true
    alt: Old Jacob crosses his arms to lay his hands on the heads of his two kneeling grandsons.
    picture: |
      tent-interior afternoon close
      glow 50
      crossed-blessing 50 focus
  - from: 17
    title: I know, my son
    event: true
    alt: Joseph reaches out to object, but Jacob smiles at little Ephraim and pictures the great people that he will become.
    picture: |
      tent-interior
      jacob 18 old blessing happy focus
      ephraim 42 left looking-up happy
      manasseh 60 left
      joseph 84 left vizier refusing worried y:99
      dream 60 golden size:0.95
      crowd in:dream many waving

echoes: |
  3 and blessed me
  9 I will bless them
  19 I know, my son

questions: |
  100 | 1 | Whom did Joseph take with him to visit his sick father? | His two sons | His ten brothers | Pharaoh | The baker
  200 | 10 | What could Jacob no longer do well when he was very old? | See | Hear | Speak | Remember
  300 | 14 | On whose head did Jacob lay his right hand? | Ephraim’s | Manasseh’s | Joseph’s | Benjamin’s
  400 | 17-18 | Why did Joseph try to move his father’s right hand to the other boy’s head? | The other boy was the firstborn | The other boy was crying | The other boy was named for Jacob | The other boy stood nearer
  500 | 3 | Where did old Jacob tell Joseph that God Almighty had appeared to him? | Luz | Ephrath | Paddan | Goshen

quotations: |
  11 I didn’t think I would see your face ... offspring also

puzzleWords: |
  1 Ephraim | Joseph’s younger son, who was blessed first
  1 Manasseh | Joseph’s firstborn son
