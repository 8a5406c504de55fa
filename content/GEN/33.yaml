title: Esau runs to meet him
story: Jacob comes home
intro: The sun is up, and Jacob is limping. He lifts his eyes, and here comes Esau with four hundred men.
talk: Esau had good reason to stay angry, but he ran and hugged his brother. How does it feel to be forgiven, and whom could you forgive?

speeches: |
  5 Who are | esau | wiping his eyes
  5 The children | jacob | thankful
  8 What do | esau | curious
  8 To find | jacob | humbly
  9 I have enough | esau | warmly
  10 Please, no | jacob | urging him
  12 Let’s take | esau | cheerfully
  13 My lord | jacob | gently
  15 Let me now | esau
  15 Why | jacob | politely

scenes:
  - from: 1
    title: Brothers again
    event: true
    alt: Red-haired Esau hugs Jacob tight, with Esau’s men on one side and Jacob’s family on the other.
    picture: |
      road close
      crowd 12 back several happy
      crowd 88 back several soldiers left
      jacob 39 embracing crying
      esau 61 left embracing joyful focus
  - from: 5
    title: I have enough
    event: true
    alt: Jacob shows a smiling Esau his bowing children and the animals that he has brought as a gift.
    picture: |
      pasture
      camel 64 far size:1.2
      leah 8 middle bowing
      rachel 28 middle standing happy
      jacob 48 speaking happy
      esau 83 left speaking joyful focus
      joseph 12 child plain bowing
      dinah 28 child bowing
      lamb 66 y:97
      goat 66 middle size:0.7
  - from: 16
    title: Shelters at Succoth
    event: true
    alt: Jacob carries wood to build leafy shelters for his cows and sheep beside a new house.
    picture: |
      pasture afternoon
      house 16 back size:0.8
      booth 68 middle
      cow 68 middle left size:0.8 y:83
      jacob 22 carrying happy holding:firewood focus
      sheep 56 lying y:98
      lamb 84 left y:98

echoes: |
  4 Esau ran to meet him
  9 I have enough, my brother
  18 Jacob came in peace

questions: |
  100 | 4 | What did Esau do when he saw Jacob again after many years? | Ran and embraced him | Turned and walked away | Hid behind a rock | Shouted and chased him
  200 | 3 | How many times did Jacob bow as he came near to Esau? | Seven | Two | Three | Twelve
  300 | 13-14 | What reason did Jacob give Esau for traveling slowly? | The children and flocks could not hurry | The wagons and carts had broken wheels | The rivers and streams were too deep to cross | The servants and guides had lost the way
  400 | 17 | Where did Jacob build a house and make shelters for his livestock? | Succoth | Seir | Hebron | Gerar
  500 | 20 | What did Jacob call the altar that he set up near Shechem? | El Elohe Israel | El Beth El | Allon Bacuth | Beer Lahai Roi

quotations: |
  9 I have enough, my brother ... be yours

puzzleWords: |
  17 Succoth | Where Jacob made shelters for his animals
