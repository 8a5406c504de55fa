title: The rainbow promise
story: Noah
intro: The flood is over, and the world is washed and new. God has a blessing for Noah’s family, and a promise for every living thing.
talk: The rainbow is the sign that God keeps his promise. What promise have you made, and what could help you remember it?

speeches: |
  1 Be fruitful | god | blessing them
  9 As for me | god | promising
  12 This is the token | god | warmly
  17 This is the token | god
  25 Canaan is | noah | sternly
  26 Blessed be | noah | giving a blessing

scenes:
  - from: 1
    title: A fresh start
    event: true
    alt: Light shines on Noah and his three sons beside a stream as deer bound away, birds fly and fish leap.
  - from: 8
    title: A rainbow in the cloud
    event: true
    alt: A huge rainbow arches over the ship, the animals and Noah’s happy family.
  - from: 18
    title: Noah’s vineyard
    event: true
    alt: Beside Noah’s grapevines, Shem and Japheth walk backward toward his tent with a cloak on their shoulders.

notes: |
  21-23 | bodily | Noah drinks too much wine and lies uncovered in his tent; Ham tells about it, but Shem and Japheth respectfully cover their father.

echoes: |
  1 God blessed Noah
  13 my rainbow in the cloud
  20 planted a vineyard

questions: |
  100 | 13 | What did God set in the cloud as a sign for Noah? | A rainbow | A star | A trumpet | A ladder
  200 | 11 | What did God promise Noah would never again destroy the earth? | A flood | A wind | A famine | An earthquake
  300 | 20 | What did Noah plant when he became a farmer? | A vineyard | A wheat field | An olive grove | A fig orchard
  400 | 18 | Which son of Noah was the father of Canaan? | Ham | Shem | Japheth | Seth
  500 | 29 | How many years did Noah live in all? | Nine hundred fifty | Nine hundred sixty-nine | Six hundred one | Seven hundred seventy-seven

quotations: |
  13 I set my rainbow in the cloud

puzzleWords: |
  18 Ham | The son of Noah with the shortest name
