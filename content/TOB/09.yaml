title: Two camels to Rages
story: Tobias and the angel
intro: The wedding feast will last two weeks, and Tobias may not leave it. But the silver that he came for is still in another city.
talk: Even at his own party, Tobias thought of his father waiting. How can you show someone far away that you are thinking of them?

speeches: |
  2-4 Brother Azarias ... | tobias | asking a favor

scenes:
  - from: 1
    title: An errand for Azarias
    event: true
    alt: Tobias waves as his guide rides off across the desert with two camels.
    picture: |
      desert morning wide
      camel 50 saddled walking size:1.2
      raphael on:camel riding happy focus
      camel 82 middle loaded walking
      tobias 14 waving happy size:1.2
  - from: 5
    title: The sealed bags
    event: true
    alt: Gabael brings out a heap of sealed bags of silver to the guide, who holds the note while a camel waits.
    picture: |
      street morning
      camel 50 back loaded size:1.2
      raphael 14 offering happy holding:letter
      money-bag 50 count:6 size:1.8 y:96 focus
      gabael 86 left offering happy holding:money-bag

echoes: |
  2 two camels
  6 early in the morning

questions: |
  100 | 2 | Which animals did Raphael take to fetch Tobit’s money? | Two camels | Two horses | Two elephants | Two oxen
  200 | 2 | To what did Tobias invite Gabael? | The wedding feast | The barley harvest | The sheep shearing | The king’s palace
  300 | 4 | Who did Tobias say was counting the days until he came home? | His father | His uncle | His sister | The king
  400 | 3 | Why could Tobias not go for the money himself? | Raguel had sworn that he must stay | Gabael had refused to speak with him | Soldiers had closed all the roads | Sarah had fallen ill with a fever
  500 | 5 | What did Raphael hand to Gabael before he received the bags? | The handwriting | The signet ring | The walking staff | The broken coin

quotations: |
  4 My father counts ...

puzzleWords: |
  2 Azarias | The name that the angel used on the road
